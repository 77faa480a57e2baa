// Its parser builds large tables as it loads, which a CSV file needn't wait for.
export { scanOfx } from './ofx';
