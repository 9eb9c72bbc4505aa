export * from './apiErrors';
export * from './authProtocol';
export * from './conflictRule';
export * from './protocol';
export * from './requestSchemas';
