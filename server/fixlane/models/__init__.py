"""Database tables, one module per feature."""
