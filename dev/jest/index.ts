export { createApiStub, createProblem, NO_RESPONSE, type ApiStub } from './apiStub';
export { createBusiness, createMe } from './fixtures';
export {
  advanceTime,
  enterPin,
  renderApp,
  renderScreen,
  SESSION_TOKEN,
  setAppState,
  setOnline,
} from './render';
