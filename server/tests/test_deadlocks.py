from functools import partial
from threading import Barrier

from nearbeat.extensions import db
from nearbeat.routes.deadlocks import retry_on_deadlock
from nearbeat.services import users
from tests.support import run_concurrently


def test_victim_of_a_deadlock_is_retried(app, viewer, friend):
    barrier = Barrier(2)
    attempts = []

    @retry_on_deadlock
    def lock_both(first_id, second_id):
        attempts.append(first_id)
        users.lock_user(first_id)
        if attempts.count(first_id) == 1:
            barrier.wait()
        users.lock_user(second_id)
        db.session.commit()

    def run_transaction(first, second):
        with app.app_context():
            lock_both(first_id=first.id, second_id=second.id)

    run_concurrently(
        partial(run_transaction, viewer, friend), partial(run_transaction, friend, viewer)
    )

    assert len(attempts) == 3
