from base64 import urlsafe_b64encode

from cryptography.fernet import Fernet, MultiFernet

from taplet.settings import KeyStoreSettings


def create_key_cipher(settings: KeyStoreSettings) -> MultiFernet:
    """Return a cipher that encrypts with the current key and also decrypts with the previous."""
    secrets = filter(None, [settings.key_encryption_key, settings.previous_key_encryption_key])
    return MultiFernet(
        Fernet(urlsafe_b64encode(bytes.fromhex(secret.get_secret_value()))) for secret in secrets
    )
