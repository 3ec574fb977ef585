from dev.demo.state import DemoState


async def load_finance(demo: DemoState) -> None:
    pass
