# gorush for Danjang. Run it with: gorush -c gorush.yml
core:
  address: '127.0.0.1' # reached only through your TLS proxy, which checks the bearer token
  port: '8088'
  mode: 'release'
  sync: true # the reply then lists each failed push
  worker_num: 64 # the default, one for each CPU, sends only that many pushes at a time
  queue_num: 8192
  max_notification: 100

queue:
  engine: 'local' # sync has no effect with any other

ios:
  enabled: true
  key_type: 'p8'
  key_path: '/etc/gorush/AuthKey.p8'
  key_id: 'REPLACE_ME'
  team_id: 'REPLACE_ME'
  production: true # for TestFlight and the App Store. A build from Xcode needs false.
  max_concurrent_pushes: 100
  max_retry: 0 # Danjang does the retrying

android:
  enabled: true
  key_path: '/etc/gorush/service-account.json'
  max_retry: 0

log:
  hide_token: true
  hide_messages: true
