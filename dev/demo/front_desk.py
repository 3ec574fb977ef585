from dev.demo.state import DemoState


async def load_front_desk(demo: DemoState) -> None:
    pass
