async def test_api_response_is_not_cacheable(manager):
    assert (await manager.get("/clients")).headers["Cache-Control"] == "no-store"
