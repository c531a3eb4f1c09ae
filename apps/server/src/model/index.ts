export { createAnthropicModel } from './anthropicModel';
export type { Brief, Draft, Model, ModelHealth } from './model';
