"""Runs schemathesis against a throwaway stack on loopback: `npm run test:api-fuzz`."""

import os
import subprocess
import sys
from pathlib import Path

from dev.stack import find_free_port, run_stack

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
MAX_EXAMPLE_COUNT = 50
# These revoke the token, so each runs alone, on an account of its own.
REVOKING_OPERATION_IDS = ["signOut", "deleteAccount"]


def run_schemathesis(url: str, token: str, filters: list[str]) -> bool:
    command = [
        str(Path(sys.executable).with_name("schemathesis")),
        "run",
        "openapi.yaml",
        f"--url={url}",
        f"--header=Authorization: Bearer {token}",
        f"--checks={','.join(CHECKS)}",
        f"--max-examples={MAX_EXAMPLE_COUNT}",
        "--phases=coverage,fuzzing",
        "--generation-deterministic",
        "--suppress-health-check=all",
        *filters,
    ]
    environment = os.environ | {"SCHEMATHESIS_HOOKS": "dev.fuzz_hooks"}
    return subprocess.run(command, env=environment, check=False).returncode == 0


def main() -> int:
    runs = [[f"--exclude-operation-id={name}" for name in REVOKING_OPERATION_IDS]]
    runs += [[f"--include-operation-id={name}"] for name in REVOKING_OPERATION_IDS]
    with run_stack([find_free_port()]) as stack:
        results = [
            run_schemathesis(stack.servers[0].url, stack.create_pro_token(), filters)
            for filters in runs
        ]
    return 0 if all(results) else 1


if __name__ == "__main__":
    sys.exit(main())
