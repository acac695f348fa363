import time


def wait_until(predicate, timeout_s=10):
    deadline = time.monotonic() + timeout_s
    while not predicate():
        assert time.monotonic() < deadline, f"predicate was still false after timeout_s={timeout_s}"
        time.sleep(0.02)
