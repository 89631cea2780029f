export class TestClock {
  constructor(private time = Date.parse('2027-01-15T09:00:00Z')) {}

  now() {
    return new Date(this.time);
  }

  advance(milliseconds: number) {
    this.time += milliseconds;
  }

  set(instant: string) {
    this.time = Date.parse(instant);
  }
}
