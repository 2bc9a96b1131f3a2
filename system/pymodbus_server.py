"""Serves, with pymodbus, the tables on the first line of standard input, until that input ends."""

import asyncio
import json
import sys

from pymodbus.datastore import ModbusServerContext, ModbusSlaveContext, ModbusSparseDataBlock
from pymodbus.device import ModbusDeviceIdentification
from pymodbus.server.async_io import ModbusTcpServer
from pymodbus.transaction import ModbusRtuFramer, ModbusSocketFramer

STORES = {"coil": "co", "discrete": "di", "input": "ir", "holding": "hr"}
FRAMERS = {"tcp": ModbusSocketFramer, "rtu": ModbusRtuFramer}


async def serve():
    setup = json.loads(sys.stdin.readline())
    blocks = {
        STORES[table]: ModbusSparseDataBlock({int(start): values for start, values in runs.items()})
        for table, runs in setup["tables"].items()
    }
    unit = ModbusSlaveContext(zero_mode=True, **blocks)
    context = ModbusServerContext(slaves={setup["unitId"]: unit}, single=False)
    texts = [setup["identification"][name] for name in ("vendor", "product", "revision")]
    server = ModbusTcpServer(
        context,
        framer=FRAMERS[setup["framing"]],
        identity=ModbusDeviceIdentification(info=dict(enumerate(texts))),
        address=("127.0.0.1", 0),
    )
    serving = asyncio.create_task(server.serve_forever())
    await server.serving
    print(server.server.sockets[0].getsockname()[1], flush=True)
    await asyncio.to_thread(sys.stdin.read)
    serving.cancel()


asyncio.run(serve())
