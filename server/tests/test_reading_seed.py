from dev.seed.members import seed_members
from dev.seed.readings import seed_readings
from nearbeat.clock import MINUTE_MS, get_current_time
from tests.support import Phone


def test_seed_gives_each_friend_a_latest_heart_rate_of_its_own_age():
    members = seed_members()

    seed_readings(members)

    heart_rates = {
        friend["displayName"]: (
            friend["heartRate"]["value"],
            (get_current_time() - friend["heartRate"]["measuredAt"]) // MINUTE_MS,
        )
        for friend in Phone(members["Alex"]).get("/circle").json["friends"]
        if "heartRate" in friend
    }
    assert heart_rates == {"Maya": (96, 2), "Jonas": (72, 14), "Priya": (64, 40), "Dad": (68, 2880)}
