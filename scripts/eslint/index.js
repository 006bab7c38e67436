const { boundaryOverrides } = require('./boundaries');
const { workletBoundaryRule } = require('./worklet-boundary');

module.exports = {
  rules: { 'worklet-boundary': workletBoundaryRule },
  configs: {
    architecture: {
      plugins: ['bobbin', 'import'],
      settings: {
        'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
      },
      rules: { 'bobbin/worklet-boundary': 'error' },
      overrides: boundaryOverrides,
    },
  },
};
