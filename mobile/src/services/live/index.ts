export * from './liveGateway';
export * from './PushGateway';
