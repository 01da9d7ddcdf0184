"""Sample readings: 90 days per member, with daily rhythms, workouts and gaps."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID

from nearbeat.clock import DAY_MS, HOUR_MS, MINUTE_MS, RETENTION_DAYS, get_current_time
from nearbeat.models.readings import PRESSURE_TYPES, TOTAL_TYPES, ReadingSource, ReadingType
from nearbeat.models.users import User
from nearbeat.schemas.base import MAX_BATCH_SIZE
from nearbeat.schemas.readings import ReadingBatch, ReadingUpload
from nearbeat.services import readings
from nearbeat.services.local_days import get_day_start, get_local_date

# Only today's chart shows single samples, so earlier days need few.
TODAY_SAMPLE_INTERVAL_MS = 10 * MINUTE_MS
PAST_SAMPLE_INTERVAL_MS = 2 * HOUR_MS
WAKE_TIME_MS = 7 * HOUR_MS
BEDTIME_MS = 22 * HOUR_MS

# (type, value, measured_at)
Sample = tuple[ReadingType, float, int]


@dataclass(frozen=True, kw_only=True)
class HealthProfile:
    latest_heart_rate: int
    latest_age_ms: int
    resting_heart_rate: int
    daily_steps: int
    workout_probability: float
    has_spo2: bool = True
    pressure: tuple[int, int] | None = None


PROFILES = {
    "Alex": HealthProfile(
        latest_heart_rate=66,
        latest_age_ms=5 * MINUTE_MS,
        resting_heart_rate=60,
        daily_steps=7200,
        workout_probability=0.3,
        has_spo2=False,
        pressure=(118, 76),
    ),
    "Maya": HealthProfile(
        latest_heart_rate=96,
        latest_age_ms=2 * MINUTE_MS,
        resting_heart_rate=55,
        daily_steps=9500,
        workout_probability=0.6,
        pressure=(112, 72),
    ),
    "Jonas": HealthProfile(
        latest_heart_rate=72,
        latest_age_ms=14 * MINUTE_MS,
        resting_heart_rate=58,
        daily_steps=7400,
        workout_probability=0.4,
    ),
    "Priya": HealthProfile(
        latest_heart_rate=64,
        latest_age_ms=40 * MINUTE_MS,
        resting_heart_rate=62,
        daily_steps=10_500,
        workout_probability=0.2,
    ),
    "Dad": HealthProfile(
        latest_heart_rate=68,
        latest_age_ms=2 * DAY_MS,
        resting_heart_rate=66,
        daily_steps=5200,
        workout_probability=0.1,
        pressure=(131, 83),
    ),
}


def build_upload(
    reading_type: ReadingType, value: float, measured_at: int, utc_offset_minutes: int = 0
) -> ReadingUpload:
    is_from_phone = reading_type in TOTAL_TYPES + PRESSURE_TYPES
    return ReadingUpload(
        type=reading_type,
        value=value,
        measured_at=measured_at,
        local_date=get_local_date(measured_at, utc_offset_minutes),
        source=ReadingSource.PHONE if is_from_phone else ReadingSource.WATCH,
    )


def store_readings(
    user_id: UUID, uploads: Sequence[ReadingUpload], utc_offset_minutes: int = 0
) -> None:
    """Store any number of `uploads` in batches, as a phone does."""
    for start in range(0, len(uploads), MAX_BATCH_SIZE):
        batch = ReadingBatch(
            readings=list(uploads[start : start + MAX_BATCH_SIZE]),
            utc_offset_minutes=utc_offset_minutes,
        )
        readings.upload_readings(user_id, batch)


def generate_heart_rates(
    profile: HealthProfile, day_start: int, interval_ms: int, random: Random
) -> Iterator[Sample]:
    for time_of_day in range(0, DAY_MS, interval_ms):
        is_awake = WAKE_TIME_MS <= time_of_day < BEDTIME_MS
        elevation = random.triangular(4, 48, 12) if is_awake else random.uniform(-7, 4)
        measured_at = day_start + time_of_day + random.randrange(interval_ms)
        yield ReadingType.HR, profile.resting_heart_rate + elevation, measured_at


def generate_workout(day_start: int, random: Random) -> Iterator[Sample]:
    start = day_start + random.randrange(WAKE_TIME_MS, BEDTIME_MS - 2 * HOUR_MS)
    peak = random.uniform(128, 168)
    for index, intensity in enumerate((0.72, 0.9, 1, 0.94, 0.7)):
        yield ReadingType.HR, peak * intensity, start + index * 8 * MINUTE_MS


def generate_vitals(profile: HealthProfile, day_start: int, random: Random) -> Iterator[Sample]:
    wake_time = day_start + WAKE_TIME_MS + random.randrange(-HOUR_MS, HOUR_MS)
    if random.random() < 0.95:
        yield ReadingType.SLEEP_MIN, random.gauss(425, 40), wake_time
    yield ReadingType.RESTING_HR, random.gauss(profile.resting_heart_rate, 1.8), wake_time + HOUR_MS
    if profile.has_spo2:
        for delay_hours in (-3, 4, 9):
            yield ReadingType.SPO2, random.uniform(95, 99.6), wake_time + delay_hours * HOUR_MS
    if profile.pressure and random.random() < 0.7:
        deviation = random.gauss(0, 0.03)
        for reading_type, baseline in zip(PRESSURE_TYPES, profile.pressure, strict=True):
            value = baseline * (1 + deviation) + random.uniform(-2, 2)
            yield reading_type, value, wake_time + 2 * HOUR_MS


def generate_day(
    profile: HealthProfile, day_start: int, end: int, random: Random
) -> Iterator[Sample]:
    """Generate the samples of the day from `day_start`. Its step total counts up to `end`."""
    is_last_day = end < day_start + DAY_MS
    interval_ms = TODAY_SAMPLE_INTERVAL_MS if is_last_day else PAST_SAMPLE_INTERVAL_MS
    yield from generate_heart_rates(profile, day_start, interval_ms, random)
    yield from generate_vitals(profile, day_start, random)

    step_count = profile.daily_steps * random.uniform(0.55, 1.3)
    if random.random() < profile.workout_probability:
        step_count += random.uniform(2000, 5000)
        yield from generate_workout(day_start, random)
    last_step_time = min(BEDTIME_MS, end - day_start - 6 * MINUTE_MS)
    elapsed_fraction = (last_step_time - WAKE_TIME_MS) / (BEDTIME_MS - WAKE_TIME_MS)
    if elapsed_fraction > 0:
        yield ReadingType.STEPS, step_count * elapsed_fraction, day_start + last_step_time


def generate_history(
    profile: HealthProfile, utc_offset_minutes: int, random: Random
) -> list[ReadingUpload]:
    now = get_current_time()
    end = now - profile.latest_age_ms
    today = get_local_date(now, utc_offset_minutes)
    samples: list[Sample] = [(ReadingType.HR, profile.latest_heart_rate, end)]
    for age_days in range(RETENTION_DAYS):
        day_start = get_day_start(today - timedelta(days=age_days), utc_offset_minutes)
        samples += generate_day(profile, day_start, end, random)
    return [
        build_upload(reading_type, round(value), measured_at, utc_offset_minutes)
        for reading_type, value, measured_at in samples
        if measured_at <= end
    ]


def seed_readings(members: dict[str, User]) -> None:
    """Give the members of `PROFILES` readings in the system time zone."""
    utc_offset = datetime.now(UTC).astimezone().utcoffset() or timedelta()
    utc_offset_minutes = utc_offset // timedelta(minutes=1)
    for name, profile in PROFILES.items():
        uploads = generate_history(profile, utc_offset_minutes, Random(name))
        store_readings(members[name].id, uploads, utc_offset_minutes)
