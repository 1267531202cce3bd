from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(*functions):
    """Start all `functions` at the same moment, each on a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))
