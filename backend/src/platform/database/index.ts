export {inBatch} from './batch';
export {columnsOf, prepare, together} from './prepared';
export type {Tables, UserRow} from './tables';
export {afterCommit, inTransaction, violatesUnique, type Db, type Tx} from './transaction';
