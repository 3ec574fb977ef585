import subprocess
import sys


def test_worker_loads_no_library_that_only_other_processes_need():
    program = "import sys, fixlane.cli, fixlane.main; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"alembic", "openpyxl", "PIL"} & set(module_names) == set()
