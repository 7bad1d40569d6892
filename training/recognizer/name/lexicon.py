"""The closed list of creature names and its character encoding."""

import csv
import string
import unicodedata
from dataclasses import dataclass
from pathlib import Path

BLANK = 0
ALPHABET = "_" + string.ascii_lowercase + "2♀♂"
ENGLISH_LANGUAGE_ID = "9"
# Spanish, Italian and English in PokeAPI's tables.
LANGUAGE_IDS = {"7", "8", ENGLISH_LANGUAGE_ID}


@dataclass(frozen=True)
class CreatureName:
    creature_id: int
    text: str


def encode_text(text: str) -> list[int]:
    """Return the alphabet indices of `text`, ignoring case, accents, spaces and punctuation."""
    characters = unicodedata.normalize("NFD", text.lower())
    return [ALPHABET.index(character) for character in characters if character in ALPHABET[1:]]


def read_names(tables_directory: Path, language_ids: set[str] = LANGUAGE_IDS) -> list[CreatureName]:
    """Return the distinct names in `language_ids`, ordered by creature id."""
    with (tables_directory / "pokemon_species_names.csv").open(encoding="utf-8") as table:
        rows = [row for row in csv.DictReader(table) if row["local_language_id"] in language_ids]
    pairs = sorted({(int(row["pokemon_species_id"]), row["name"]) for row in rows})
    return [CreatureName(creature_id, text) for creature_id, text in pairs]
