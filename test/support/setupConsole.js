import { cleanupAsync } from '@testing-library/react-native/pure';
import failOnConsole from 'jest-fail-on-console';

// The library's own cleanup yields first, which lets a due timer update the app outside act().
afterEach(cleanupAsync);

// An unexpected console.error or console.warn fails the test that caused it.
failOnConsole();
