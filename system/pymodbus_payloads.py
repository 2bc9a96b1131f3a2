"""Prints the words that pymodbus makes of each [type, value, word order] in the first argument."""

import json
import sys

from pymodbus.constants import Endian
from pymodbus.payload import BinaryPayloadBuilder


def words_of(kind, value, order):
    wordorder = Endian.Little if order == "low-first" else Endian.Big
    builder = BinaryPayloadBuilder(byteorder=Endian.Big, wordorder=wordorder)
    family, bits = kind[:-2], kind[-2:]
    getattr(builder, f"add_{bits}bit_{family}")(float(value) if family == "float" else int(value))
    return builder.to_registers()


print(json.dumps([words_of(*case) for case in json.loads(sys.argv[1])]))
