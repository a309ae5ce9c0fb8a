export {CoinHistory} from './CoinHistory';
export {Coins} from './Coins';
