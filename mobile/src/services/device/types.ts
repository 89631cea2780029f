/** A short name by which the user can tell this device from her others. */
export type DeviceLabel = () => string;
