from curbnote.cli import app

app()
