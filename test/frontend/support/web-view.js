import { Component } from 'react';

export class WebView extends Component {
  postMessage = jest.fn();

  render() {
    return null;
  }
}
