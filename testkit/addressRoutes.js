import { buildAddress } from './factories';

/** Returns fake server routes that list, add, replace and delete `initialAddresses`. */
export function createAddressRoutes(initialAddresses = []) {
  const addressesById = new Map(
    initialAddresses.map(address => [address.id, address]),
  );

  function storeAddress(id, input) {
    addressesById.set(id, buildAddress({ id, ...input }));
    return addressesById.get(id);
  }

  const routes = {
    'GET /me/addresses': () => ({ items: [...addressesById.values()] }),
    'POST /me/addresses': ({ body }) => storeAddress('address-new', body),
  };
  for (const { id } of initialAddresses) {
    routes[`PUT /me/addresses/${id}`] = ({ body }) => storeAddress(id, body);
    routes[`DELETE /me/addresses/${id}`] = () => {
      addressesById.delete(id);
    };
  }
  return routes;
}
