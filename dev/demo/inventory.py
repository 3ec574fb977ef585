from dev.demo.state import DemoState


async def load_inventory(demo: DemoState) -> None:
    pass
