"""Sends writes with retries while the API, Celery, PostgreSQL and Redis crash and restart."""

import argparse
import math
import signal
import sys
import time
from collections import Counter
from concurrent.futures import Future, ThreadPoolExecutor, wait
from tempfile import NamedTemporaryFile
from threading import Event
from typing import NoReturn

from dev.polling import POLL_INTERVAL_SECONDS
from fault_injection.client import RetryingClient
from fault_injection.deployment import Deployment, run_deployment
from fault_injection.faults import FAULTS
from fault_injection.verification import (
    RowKey,
    VerificationError,
    count_emailed_notifications,
    count_undelivered_notifications,
    load_stored_rows,
    require_equal_rows,
)
from fault_injection.workload import WRITES_PER_REQUEST, CoupleWorkload

COUPLE_COUNT = 16
WRITES_BETWEEN_FAULTS = 500


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m fault_injection", description=__doc__)
    parser.add_argument("--write-count", type=int, default=10_000, help="default: %(default)s")
    parser.add_argument("--timeout-seconds", type=int, default=1200, help="default: %(default)s")
    return parser.parse_args()


def exit_on_signal(signal_number: int, _frame: object) -> NoReturn:
    """Raise SystemExit, so that the child processes are stopped before this one ends."""
    sys.exit("FAILED: timed out" if signal_number == signal.SIGALRM else "FAILED: terminated")


def count_acknowledged_writes(workloads: list[CoupleWorkload]) -> int:
    return sum(workload.acknowledged_count for workload in workloads)


def wait_for_next_fault(workloads: list[CoupleWorkload], futures: list[Future[None]]) -> None:
    """Wait for WRITES_BETWEEN_FAULTS or the last write. Raises if a workload has failed."""
    target_count = count_acknowledged_writes(workloads) + WRITES_BETWEEN_FAULTS
    running_futures = set(futures)
    while running_futures and count_acknowledged_writes(workloads) < target_count:
        finished_futures, running_futures = wait(running_futures, POLL_INTERVAL_SECONDS)
        for future in finished_futures:
            future.result()


def run_workloads(deployment: Deployment, write_count: int) -> list[CoupleWorkload]:
    """Send at least `write_count` writes, and inject rounds of faults until the last succeeds."""
    stop_event = Event()
    api_ports = list(deployment.api_servers_by_port)
    with deployment.app.app_context():
        clients = [RetryingClient(api_ports, stop_event) for _ in range(COUPLE_COUNT)]
        workloads = [CoupleWorkload(client) for client in clients]
    request_count = math.ceil(write_count / WRITES_PER_REQUEST / COUPLE_COUNT)

    with ThreadPoolExecutor(COUPLE_COUNT) as executor:
        futures = [executor.submit(workload.send_requests, request_count) for workload in workloads]
        try:
            round_count = 0
            while not all(future.done() for future in futures):
                for inject_fault in FAULTS:
                    wait_for_next_fault(workloads, futures)
                    inject_fault(deployment)
                round_count += 1
                acknowledged_count = count_acknowledged_writes(workloads)
                print(f"Round {round_count}: {acknowledged_count} writes acknowledged")
        finally:
            stop_event.set()
    for future in futures:
        future.result()
    return workloads


def print_retry_counts(workloads: list[CoupleWorkload]) -> None:
    retry_counts = sum(
        (workload.client.retry_counts_by_cause for workload in workloads), Counter[str]()
    )
    replayed_count = sum(workload.replayed_count for workload in workloads)
    print(f"Retries: {dict(retry_counts)}")
    print(f"Creates and comments that were retried after their commit: {replayed_count}")


def verify_rows(deployment: Deployment, workloads: list[CoupleWorkload]) -> None:
    expected_rows = sum((workload.expected_rows for workload in workloads), Counter[RowKey]())
    stored_rows = load_stored_rows(deployment.app)
    print(f"Stored rows: {dict(Counter(kind for kind, *_ in stored_rows.elements()))}")
    require_equal_rows(expected_rows, stored_rows)


def verify_delivery(deployment: Deployment, workloads: list[CoupleWorkload]) -> None:
    """Require an email for every notification. A worker killed after sending repeats an email."""
    while count_undelivered_notifications(deployment.app):
        time.sleep(1)
    expected_count = count_acknowledged_writes(workloads)
    emailed_count = count_emailed_notifications(deployment.mail_catcher)
    print(f"Emailed notifications: {emailed_count}")
    if emailed_count < expected_count:
        raise VerificationError(f"expected at least {expected_count} emailed notifications")


def main() -> None:
    arguments = parse_arguments()
    for signal_number in (signal.SIGALRM, signal.SIGHUP, signal.SIGTERM):
        signal.signal(signal_number, exit_on_signal)
    signal.alarm(arguments.timeout_seconds)

    with (
        NamedTemporaryFile("a", prefix="twoyes-", suffix=".log", delete=False) as log_file,
        run_deployment(log_file) as deployment,
    ):
        print(f"Server log: {log_file.name}")
        workloads = run_workloads(deployment, arguments.write_count)
        print_retry_counts(workloads)
        verify_rows(deployment, workloads)
        verify_delivery(deployment, workloads)
    print("PASSED: no acknowledged write was lost, and none was applied twice")


if __name__ == "__main__":
    try:
        main()
    except (VerificationError, FileNotFoundError) as error:
        sys.exit(f"FAILED: {error}")
