export const ADDRESS_FILE_HEADER = {
  format: "doorleaf-addresses/1",
  regionId: "test",
  attribution: "Fictional",
  isNumberFirst: true,
};

export function createAddressRow(houseNumber, street, overrides = {}) {
  return { houseNumber, street, locality: "Wrenfield", postcode: "89000", lat: 52, lng: 5, ...overrides };
}

export function formatAddressFile(rows) {
  return [ADDRESS_FILE_HEADER, ...rows].map((line) => `${JSON.stringify(line)}\n`).join("");
}
