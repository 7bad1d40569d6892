"""The name branch: a card header locator and a character reader."""
