from sqlalchemy import text


async def test_idle_transaction_has_timeout(app):
    async with app.state.engine.connect() as connection:
        timeout = await connection.scalar(text("SHOW idle_in_transaction_session_timeout"))

    assert timeout == "5min"
