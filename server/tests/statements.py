from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(app):
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
