const {configure} = require('@testing-library/react-native');

// Screens wait for real SQLite queries and for the crypto engine.
configure({asyncUtilTimeout: 30_000});
