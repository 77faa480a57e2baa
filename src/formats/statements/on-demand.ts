// These build large tables as they load, and a CSV file in UTF-8 needs neither.
export { detect } from 'chardet';
export { scanOfx } from './ofx';
