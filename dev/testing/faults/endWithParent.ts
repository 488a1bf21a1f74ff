// Leaves no server behind when a test run is cut short.
process.on('disconnect', () => process.exit());
