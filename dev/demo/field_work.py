from dev.demo.state import DemoState


async def load_field_work(demo: DemoState) -> None:
    pass
