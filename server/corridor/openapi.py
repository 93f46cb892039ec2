"""Print the OpenAPI document: `python -m corridor.openapi > openapi.json`."""

import json
import sys

from corridor.app import create_api

if __name__ == "__main__":
    sys.stdout.write(json.dumps(create_api().openapi(), indent=2) + "\n")
