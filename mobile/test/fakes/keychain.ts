export const keystore = {items: new Map<string, string>(), locked: false};

function items(): Map<string, string> {
  if (keystore.locked) throw new Error('User interaction is not allowed');
  return keystore.items;
}

export const keychain = {
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getAllGenericPasswordServices: async () => [...items().keys()],
  async getGenericPassword({service}: {service: string}) {
    const password = items().get(service);
    return password === undefined ? false : {service, password};
  },
  async setGenericPassword(_username: string, password: string, {service}: {service: string}) {
    items().set(service, password);
    return {service};
  },
  resetGenericPassword: async ({service}: {service: string}) => items().delete(service),
};
