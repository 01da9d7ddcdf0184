"""Incremental CSV and GPX encoders. Each yields one chunk of bytes per batch of rows."""

import codecs
import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC, datetime, timedelta
from xml.sax.saxutils import escape

import regex

from nearbeat.models.base import AnyRow

EPOCH = datetime.fromtimestamp(0, UTC)

# Spreadsheets also start a formula at the full-width forms of these characters.
FORMULA_PATTERN = regex.compile(r"[\s\p{Cc}]*[=+\-@\uff1d\uff0b\uff0d\uff20]")
INVALID_XML_PATTERN = regex.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def format_time(timestamp: int) -> str:
    instant = EPOCH + timedelta(milliseconds=timestamp)
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def escape_formula(cell: object) -> object:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def encode_csv_rows(rows: Iterable[Sequence[object]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(map(escape_formula, row) for row in rows)
    return buffer.getvalue().encode()


def encode_csv(
    header: Sequence[str], batches: Iterable[Iterable[Sequence[object]]]
) -> Iterator[bytes]:
    # Without the byte order mark, Excel assumes a legacy encoding.
    yield codecs.BOM_UTF8 + encode_csv_rows([header])
    yield from map(encode_csv_rows, batches)


def format_track_point(point: AnyRow) -> str:
    time = format_time(point.recorded_at)
    return f'<trkpt lat="{point.lat:.7f}" lon="{point.lng:.7f}"><time>{time}</time></trkpt>\n'


def encode_gpx(track_name: str, point_batches: Iterable[Iterable[AnyRow]]) -> Iterator[bytes]:
    yield (
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        '<gpx version="1.1" creator="Nearbeat" xmlns="http://www.topografix.com/GPX/1/1">\n'
        f"<trk><name>{escape(INVALID_XML_PATTERN.sub('', track_name))}</name><trkseg>\n"
    ).encode()
    for points in point_batches:
        yield "".join(map(format_track_point, points)).encode()
    yield b"</trkseg></trk>\n</gpx>\n"
