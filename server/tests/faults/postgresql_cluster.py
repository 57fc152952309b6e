"""A PostgreSQL server that a test may crash, run from the installed server's own programs."""

import os
import shutil
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.processes import HOST, find_free_port

# initdb and pg_ctl refuse to run as root.
SYSTEM_USER = "postgres" if os.geteuid() == 0 else None
DATABASE_USER = "wardfix"


@dataclass
class PostgresqlCluster:
    data_directory: str
    port: int

    @property
    def url(self):
        return f"postgresql://{DATABASE_USER}@{HOST}:{self.port}/postgres"

    def run_program(self, name, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        subprocess.run(
            [Path(binary_directory, name), f"--pgdata={self.data_directory}", *arguments],
            cwd=self.data_directory,
            user=SYSTEM_USER,
            check=True,
        )

    @contextmanager
    def run_server(self):
        """Stop the server without a checkpoint, so that its next start is a crash recovery."""
        # Without fsync, a commit still survives a crash of the server's processes.
        options = f"-h {HOST} -p {self.port} -c unix_socket_directories='' -c fsync=off"
        self.run_program("pg_ctl", "start", "--wait", f"--options={options}")
        try:
            yield
        finally:
            self.run_program("pg_ctl", "stop", "--wait", "--mode=immediate")


@contextmanager
def create_postgresql_cluster():
    with TemporaryDirectory() as data_directory:
        if SYSTEM_USER:
            shutil.chown(data_directory, SYSTEM_USER)
        cluster = PostgresqlCluster(data_directory, find_free_port())
        cluster.run_program(
            "initdb",
            f"--username={DATABASE_USER}",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )
        yield cluster
