module.exports = { ...require('../jest.node'), displayName: 'logic' };
