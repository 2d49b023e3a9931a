import { expose } from 'comlink';
import { createTurns } from './turns';

expose(createTurns());
