import accounts from './accounts.json' with {type: 'json'};
import practiceStore from './practiceStore.json' with {type: 'json'};

export default {
  'demo/accounts': accounts,
  'demo/practiceStore': practiceStore,
};
