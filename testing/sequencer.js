const Sequencer = require('@jest/test-sequencer').default;

/** About as many suites as the other workers get through while one compiles the screens. */
const MEANWHILE = 24;

const isBatch = ({ path }) => path.includes('batches');

/** Holds all batches of screen tests but one back at first, since each would compile the same files. */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const [batches, others] = [sorted.filter(isBatch), sorted.filter((test) => !isBatch(test))];
    return [...batches.splice(0, 1), ...others.splice(0, MEANWHILE), ...batches, ...others];
  }
};
