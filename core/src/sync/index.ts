export * from './conflictRule';
export * from './protocol';
