import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest
import time_machine

from fixlane.models.quotes import Quote, QuoteStatus
from fixlane.quotes.status_service import decide_locked_quote
from tests.quotes.factories import (
    create_approved_quote,
    create_quote,
    create_sent_quote,
    get_quote,
    request_quote_action,
)
from tests.support import read_json, read_problem

# The test stores are in New York, where March 10, 2027 ends at 05:00 UTC.
VALID_UNTIL = "2027-03-10"
LAST_VALID_MINUTE = datetime(2027, 3, 11, 4, 59, tzinfo=UTC)
FIRST_EXPIRED_MINUTE = datetime(2027, 3, 11, 5, 0, tzinfo=UTC)


async def test_send_marks_draft_sent(attendant):
    assert (await create_sent_quote(attendant))["status"] == "sent"


async def test_sent_quote_can_be_sent_again(attendant):
    quote = await create_sent_quote(attendant)

    resent = read_json(await request_quote_action(attendant, quote, "send"))

    assert [row["kind"] for row in resent["activity"]] == ["sent", "sent", "created"]


async def test_quote_without_items_cannot_be_sent(attendant):
    quote = await create_quote(attendant, items=[])

    response = await request_quote_action(attendant, quote, "send")

    assert read_problem(response) == (422, "quote_empty")


@pytest.mark.parametrize(
    ("action", "expected_status"), [("approve", "approved"), ("refuse", "refused")]
)
async def test_sent_quote_can_be_decided(attendant, action, expected_status):
    quote = await create_sent_quote(attendant)

    decided = read_json(await request_quote_action(attendant, quote, action))

    assert decided["status"] == expected_status


@pytest.mark.parametrize("action", ["approve", "refuse"])
async def test_draft_cannot_be_decided(attendant, action):
    response = await request_quote_action(attendant, await create_quote(attendant), action)

    assert read_problem(response) == (409, "quote_not_sent")


@pytest.mark.parametrize("action", ["send", "approve", "refuse"])
async def test_refused_quote_is_final(attendant, action):
    quote = await create_sent_quote(attendant)
    await request_quote_action(attendant, quote, "refuse")

    response = await request_quote_action(attendant, quote, action)

    assert read_problem(response) == (409, "quote_decided")


async def test_concurrent_decisions_accept_one(attendant, manager):
    quote = await create_sent_quote(attendant)

    responses = await asyncio.gather(
        request_quote_action(attendant, quote, "approve"),
        request_quote_action(manager, quote, "refuse"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("action", ["send", "approve"])
async def test_unseen_total_is_conflict(attendant, action):
    quote = await create_sent_quote(attendant)

    response = await request_quote_action(attendant, quote, action, {"expectedTotalCents": 1})

    assert read_problem(response) == (409, "total_conflict")


@pytest.mark.parametrize(
    ("instant", "expected_status"),
    [(LAST_VALID_MINUTE, "draft"), (FIRST_EXPIRED_MINUTE, "expired")],
)
async def test_quote_expires_at_store_midnight(attendant, instant, expected_status):
    quote = await create_quote(attendant, validUntil=VALID_UNTIL)

    with time_machine.travel(instant):
        assert (await get_quote(attendant, quote))["status"] == expected_status


@pytest.mark.parametrize("action", ["send", "approve", "refuse"])
async def test_expired_quote_refuses_backdated_action(attendant, action):
    with time_machine.travel(LAST_VALID_MINUTE):
        quote = await create_sent_quote(attendant, validUntil=VALID_UNTIL)

    with time_machine.travel(FIRST_EXPIRED_MINUTE):
        body = {"occurredAt": LAST_VALID_MINUTE.isoformat()}
        response = await request_quote_action(attendant, quote, action, body)

    assert read_problem(response) == (409, "quote_expired")


async def test_approved_quote_does_not_expire(attendant):
    with time_machine.travel(LAST_VALID_MINUTE):
        quote = await create_approved_quote(attendant, validUntil=VALID_UNTIL)

    with time_machine.travel(FIRST_EXPIRED_MINUTE):
        assert (await get_quote(attendant, quote))["status"] == "approved"


async def test_activity_names_acting_user(attendant, manager):
    quote = await create_sent_quote(attendant)

    approved = read_json(await request_quote_action(manager, quote, "approve"))

    assert [(row["kind"], row["user"]["id"]) for row in approved["activity"]] == [
        ("approved", manager.id),
        ("sent", attendant.id),
        ("created", attendant.id),
    ]


async def test_client_decision_is_logged_without_user(app, attendant):
    quote = await create_sent_quote(attendant)

    async with app.state.session_factory.begin() as session:
        record = await session.get_one(Quote, UUID(quote["id"]), with_for_update=True)
        await decide_locked_quote(session, record, QuoteStatus.APPROVED)

    latest_activity = (await get_quote(attendant, quote))["activity"][0]
    assert (latest_activity["kind"], latest_activity["user"]) == ("approved", None)
