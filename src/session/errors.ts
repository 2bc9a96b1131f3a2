/** A device with another identity answers at a saved device's address. */
export class OtherDevice extends Error {
  constructor() {
    super('other device');
  }
}

/** Something answers but does not say who it is, as an inverter does while it starts or stops. */
export class NotReady extends Error {
  constructor() {
    super('not ready');
  }
}
