// Ways in which real equipment strays from the textbook, as its users have reported them.
export * from './bridges';
export * from './connection-quirks';
export * from './frame-quirks';
export * from './refusals';
export * from './register-quirks';
export * from './write-quirks';
