"""Commands that import files. Each command of this app is a top-level `fixlane` command."""

import typer

cli = typer.Typer()
