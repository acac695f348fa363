import { cleanup } from "@testing-library/react-native/pure";

// Must be imported before Testing Library's main entry. Its own hook yields to the event loop before it unmounts, which
// lets a render that is still scheduled commit outside act().
afterEach(cleanup);
