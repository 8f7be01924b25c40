// Not the secure generator: plain http and Hermes lack it, and an id means something only to its own sender.
export { nanoid as newRequestId } from 'nanoid/non-secure';
