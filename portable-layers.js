// The folders of src that run on the phone, in the browser and on Node, from the top down.
module.exports = [
  'survey',
  'snapshot',
  'limit',
  'session',
  'overview',
  'discovery',
  'maps',
  'sunspec',
  'points',
  'modbus',
];
