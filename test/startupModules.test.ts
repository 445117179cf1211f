import metroConfig from '../metro.config';

// The navigators import every screen and pass it through `getComponent`.
test('inlines requires, so that start-up loads only the first screen', async () => {
  const {transform} = await metroConfig.transformer.getTransformOptions();

  expect(transform.inlineRequires).toBe(true);
});
