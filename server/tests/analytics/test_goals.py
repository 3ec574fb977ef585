import pytest

from fixlane.models.companies import Role
from tests.analytics.factories import list_goals, request_goal, set_goal
from tests.sales.factories import create_sale
from tests.support import read_error_fields, read_problem

PACE_FIELDS = ("expectedCents", "projectedCents", "requiredDailyCents")


async def test_pace_on_day_12_of_31(manager):
    await create_sale(manager, 6000)

    goal = await set_goal(manager, 31000)

    assert [goal[name] for name in PACE_FIELDS] == [12000, 15500, 1250]


@pytest.mark.parametrize(
    ("month", "expected_pace"), [("2026-12", [28000, 0, None]), ("2027-02", [0, None, 1000])]
)
async def test_pace_outside_current_month(manager, month, expected_pace):
    goal = await set_goal(manager, 28000, month=month)

    assert [goal[name] for name in PACE_FIELDS] == expected_pace


async def test_progress_is_below_100_until_target_is_reached(manager):
    await create_sale(manager, 9999)

    assert (await set_goal(manager, 10000))["progressPct"] == 99


async def test_user_goal_counts_only_that_user(manager, attendant):
    await create_sale(manager, 20000)
    await create_sale(attendant, 3000)

    assert (await set_goal(manager, 10000, userId=attendant.id))["achievedCents"] == 3000


async def test_setting_goal_again_replaces_target(manager):
    goal = await set_goal(manager, 10000)

    await set_goal(manager, 20000)

    assert [(row["id"], row["targetCents"]) for row in await list_goals(manager)] == [
        (goal["id"], 20000)
    ]


async def test_deleted_goal_is_not_listed(manager):
    goal = await set_goal(manager, 10000)

    await manager.delete(f"/goals/{goal['id']}")

    assert await list_goals(manager) == []


async def test_technician_lists_only_own_goal(manager, attendant, technician):
    for user_id in (None, attendant.id, technician.id):
        await set_goal(manager, 10000, userId=user_id)

    assert [goal["userId"] for goal in await list_goals(technician)] == [technician.id]


async def test_attendant_cannot_set_goal(attendant):
    assert read_problem(await request_goal(attendant, 10000)) == (403, "not_permitted")


async def test_user_of_other_company_is_refused(manager, other_company):
    other_user = await other_company.create_caller(Role.TECHNICIAN)

    assert read_error_fields(await request_goal(manager, 1, userId=other_user.id)) == ["userId"]


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "2027-01-01"])
async def test_malformed_month_is_refused(manager, month):
    assert read_error_fields(await request_goal(manager, 1, month=month)) == ["month"]
