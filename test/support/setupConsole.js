// An unexpected console.error or console.warn fails the test that caused it.
import failOnConsole from 'jest-fail-on-console';

failOnConsole();
