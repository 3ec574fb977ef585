import pytest

from tests.appointments.factories import book_appointment


@pytest.fixture
async def appointment(attendant, technician):
    return await book_appointment(attendant, technician)
