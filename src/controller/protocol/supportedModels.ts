export const SUPPORTED_MODELS: readonly string[] = ['DC-400'];

export function isSupportedModel(model: string): boolean {
  return SUPPORTED_MODELS.includes(model);
}
