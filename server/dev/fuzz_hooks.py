from typing import Any

import schemathesis


@schemathesis.hook
def before_call(context: Any, case: Any, kwargs: Any) -> None:
    """Clears a push's generated checkpoint, which would get 410 before any record is read."""
    if isinstance(case.body, dict) and isinstance(case.body.get("checkpoint"), str):
        case.body["checkpoint"] = None
